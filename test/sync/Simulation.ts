import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import type { Design } from '@label-designer/app/src/features/designs/design/design';
import { createDesignRef } from '@label-designer/app/src/features/designs/design/revision';
import type { FileStore } from '@label-designer/app/src/services/FileStore';
import { createContent, createTestFileStore } from './createTestLibrary';
import { findViolations, type Violation } from './findViolations';
import { Random } from './Random';
import { SimulatedDevice } from './SimulatedDevice';
import { SimulatedNetwork } from './SimulatedNetwork';
import { UserHistory } from './UserHistory';

/** Ways to break the protocol, which show that the simulation can fail. */
export interface Mutations {
  wrapServer?: (server: FileStore) => FileStore;
  transformStoredValue?: (value: string) => string;
}

const DEVICE_COUNT = 3;
const STEP_COUNT = 250;
/** With few designs, the devices often work on the same one. */
const MAX_CREATED_DESIGN_COUNT = 2;
/** In one run of this many, the user works on one device, and the others only sync. */
const LONE_DEVICE_PERIOD = 4;
const SETTLING_ROUND_COUNT = 4;
const START_TIME = Date.UTC(2026, 0, 1);
const HOUR_MS = 3_600_000;
const CLOCK_SKEWS_MS = [0, 0, 1000, -1000, HOUR_MS, -24 * HOUR_MS];

const USER_ACTION_WEIGHTS = {
  create: 3,
  open: 3,
  save: 8,
  rename: 2,
  duplicate: 0.3,
  remove: 1.5,
  export: 1.5,
};
const STEP_WEIGHTS = { request: 70, userAction: 16, sync: 9, toggleNetwork: 2, restart: 1.5, crash: 1.5 };

/** One seeded run of the real sync code on three devices, under faults. */
export class Simulation {
  private readonly random: Random;
  private readonly server: FileStore;
  private readonly network: SimulatedNetwork;
  private readonly devices: SimulatedDevice[];
  private readonly history = new UserHistory();
  private readonly isLoneDevice: boolean;
  private hasSeenConflictCopy = false;
  private time = START_TIME;
  private counter = 0;

  constructor(seed: number, { wrapServer, transformStoredValue = (value) => value }: Mutations = {}) {
    this.random = new Random(seed);
    this.isLoneDevice = seed % LONE_DEVICE_PERIOD === 0;
    this.server = createTestFileStore();
    this.network = new SimulatedNetwork(wrapServer?.(this.server) ?? this.server, this.random);
    this.devices = Array.from({ length: DEVICE_COUNT }, () => {
      const skewMs = this.random.pickItem(CLOCK_SKEWS_MS);
      return new SimulatedDevice({
        network: this.network,
        createId: () => `id${++this.counter}`,
        getTime: () => this.time + skewMs,
        transformStoredValue,
      });
    });
  }

  async run(): Promise<Violation[]> {
    for (let step = 0; step < STEP_COUNT; step++) {
      // The clock often stands still, so that equal timestamps occur.
      if (this.random.nextFraction() < 0.2) this.time += 1000;
      await this.runStep();
      await drainMicrotasks();
      for (const device of this.devices) if (device.hasCrashed) device.restart();
      this.detectConflictCopy();
    }
    await this.settleDevices();
    this.detectConflictCopy();

    const libraries = this.devices.map(({ library }) => library);
    const violations = await findViolations(libraries, this.server, this.history);
    if (this.hasSeenConflictCopy)
      violations.push({ kind: 'falseConflict', detail: 'one device made every edit' });
    return violations;
  }

  private async runStep(): Promise<void> {
    const device = this.random.pickItem(this.devices);
    switch (this.random.pickWeightedKey(STEP_WEIGHTS)) {
      case 'request':
        return this.network.processRequest();
      case 'userAction':
        return this.runUserAction(this.isLoneDevice ? this.devices[0] : device);
      case 'sync':
        return void device.library.sync.requestSync();
      case 'toggleNetwork':
        return device.networkStatus.setOnline(!device.networkStatus.isOnline());
      case 'restart':
        return device.restart();
      case 'crash':
        return device.scheduleCrash(this.random.nextInteger(4));
    }
  }

  private async runUserAction(device: SimulatedDevice): Promise<void> {
    const { library } = device;
    const action = this.random.pickWeightedKey(USER_ACTION_WEIGHTS);
    const record = this.random.pickItem(library.records);
    const design = record && library.getDesign(record.id);

    if (!design || (action === 'create' && library.records.length < MAX_CREATED_DESIGN_COUNT)) {
      device.openDesign = null;
      this.saveOpenDesign(device);
    } else if (action === 'open' || action === 'create') {
      this.openDesign(device, design);
    } else if (action === 'save') {
      if (!device.openDesign) this.openDesign(device, design);
      this.saveOpenDesign(device);
    } else if (action === 'rename') {
      const result = library.renameDesign(design.id, `name${++this.counter}`);
      if (result.ok) this.history.recordSave(result.design, design);
    } else if (action === 'duplicate') {
      library.duplicateDesign(design.id);
    } else if (action === 'remove') {
      if (library.deleteDesign(design.id).ok) this.history.recordDeletion(design);
    } else {
      const upload = {
        format: 'stl',
        extension: 'stl',
        fileName: 'a.stl',
        triangles: 1,
        data: Uint8Array.of(1),
      };
      await library.exports.queueUpload({ ...upload, designId: design.id }).then(
        (exportId) => this.history.recordExport(design.id, exportId),
        () => undefined,
      );
    }
  }

  private openDesign(device: SimulatedDevice, design: Design): void {
    device.openDesign = { ref: createDesignRef(design), text: design.params.text };
  }

  private saveOpenDesign(device: SimulatedDevice): void {
    const { library, openDesign } = device;
    const storedDesign = openDesign && library.getDesign(openDesign.ref.id);
    const result = library.saveDesign({
      name: `name${++this.counter}`,
      content: createContent(`text${this.counter}`),
      ref: openDesign?.ref ?? null,
    });
    if (!result.ok) return;
    const hasSeenStoredText = storedDesign && storedDesign.params.text === openDesign.text;
    this.history.recordSave(result.design, hasSeenStoredText ? storedDesign : undefined);
    this.openDesign(device, result.design);
  }

  private detectConflictCopy(): void {
    if (!this.isLoneDevice) return;
    this.hasSeenConflictCopy ||= this.devices.some(({ library }) =>
      library.repository.listRecords().some(({ notice }) => notice !== null),
    );
  }

  /** Stops the faults, and syncs each device in turn. */
  private async settleDevices(): Promise<void> {
    for (const device of this.devices) {
      device.restart();
      device.networkStatus.setOnline(true);
    }
    for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
      for (const { library } of this.devices) {
        void library.sync.requestSync();
        while (library.sync.isSyncing || !this.network.isIdle) {
          this.network.deliverAllRequests();
          await drainMicrotasks();
        }
      }
    }
  }
}
