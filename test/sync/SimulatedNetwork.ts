import { ApiError } from '@label-designer/api/errors';
import type { FileStore } from '@label-designer/app/src/services/FileStore';
import type { Random } from './Random';

interface Request {
  /** Runs the request on the server. */
  execute: () => Promise<unknown>;
  respond: (response: Promise<unknown>) => void;
}

const FILE_STORE_METHODS = ['putFile', 'getFile', 'listFiles', 'deleteFile', 'deleteFiles'];
const OUTCOME_WEIGHTS = {
  delivered: 70,
  delayedResponse: 10,
  lostRequest: 6,
  lostResponse: 10,
  lateRequest: 4,
};

/** Holds every request until the simulation delivers it, in any order, or loses it. */
export class SimulatedNetwork {
  private requests: Request[] = [];

  constructor(
    private readonly server: FileStore,
    private readonly random: Random,
  ) {}

  get isIdle(): boolean {
    return this.requests.length === 0;
  }

  /** A client whose responses stop arriving once `isAlive` returns false. Its requests still arrive. */
  createClient(isAlive: () => boolean): FileStore {
    const createMethod =
      (name: string) =>
      (...parameters: unknown[]) =>
        new Promise((resolve) => {
          if (!isAlive()) return;
          this.requests.push({
            execute: () => this.server[name](...parameters),
            respond: (response) => (isAlive() ? resolve(response) : response.catch(() => undefined)),
          });
        });
    return Object.fromEntries(FILE_STORE_METHODS.map((name) => [name, createMethod(name)]));
  }

  /** Takes one request at random, and delivers, delays or loses it. */
  async processRequest(): Promise<void> {
    const [request] = this.requests.splice(this.random.nextInteger(this.requests.length), 1);
    if (!request) return;
    const failRequest = () => request.respond(Promise.reject(new ApiError('timeout', 'Simulated loss')));
    const outcome = this.random.pickWeightedKey(OUTCOME_WEIGHTS);

    if (outcome === 'lostRequest') return failRequest();
    if (outcome === 'lateRequest') {
      // It reaches the server after the client has timed out, and perhaps after the client's next requests.
      this.requests.push({ ...request, respond: (response) => response.catch(() => undefined) });
      return failRequest();
    }

    const response = request.execute();
    await response.catch(() => undefined);
    if (outcome === 'lostResponse') failRequest();
    else if (outcome === 'delayedResponse') this.requests.push({ ...request, execute: () => response });
    else request.respond(response);
  }

  deliverAllRequests(): void {
    for (const request of this.requests.splice(0)) request.respond(request.execute());
  }
}
