import { getMountingDisabledReason } from '@label-designer/generator/design/editDesign';
import { type Mounting, MOUNTINGS } from '@label-designer/generator/design/options';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bolt from 'lucide-react-native/icons/bolt';
import Cable from 'lucide-react-native/icons/cable';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Magnet from 'lucide-react-native/icons/magnet';
import Presentation from 'lucide-react-native/icons/presentation';
import Sprout from 'lucide-react-native/icons/sprout';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import { observer } from 'mobx-react-lite';
import { Icon } from '../../../ui/Icon';
import { ChoiceField } from '../controls/ChoiceField';
import { SliderField } from '../controls/SliderField';
import { SwitchField } from '../controls/SwitchField';
import { TileField } from '../controls/TileField';
import { useParam } from '../EditorContext';
import { MOUNTING_LABELS } from './optionLabels';
import { Section } from './Section';
import { summarizeMounting } from './summaries';

const MOUNTING_ICONS: Record<Mounting, LucideIcon> = {
  none: Ban,
  keyring: KeyRound,
  screws: Bolt,
  stake: Sprout,
  tieSlots: Cable,
  magnet: Magnet,
  stand: Presentation,
  studs: ToyBrick,
};

const KEYRING_POSITION_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'top', label: 'Top' },
];

const SCREW_COUNT_OPTIONS = [
  { value: 2, label: '2 at the ends' },
  { value: 4, label: '4 in corners' },
];

export function MountingSection() {
  return (
    <Section
      id="mounting"
      title="Mounting"
      icon={Link}
      tone="green"
      summarize={({ params }) => summarizeMounting(params)}
    >
      <TileField
        field="mounting"
        options={MOUNTINGS}
        labels={MOUNTING_LABELS}
        renderPicture={(mounting, color) => <Icon icon={MOUNTING_ICONS[mounting]} size={22} color={color} />}
        getDisabledReason={getMountingDisabledReason}
      />
      <HoleSizeField />
      <ChoiceField field="keyringPosition" label="Position" options={KEYRING_POSITION_OPTIONS} />
      <ChoiceField field="screwCount" label="Holes" options={SCREW_COUNT_OPTIONS} />
      <SwitchField
        field="countersink"
        label="Countersink"
        description="Screw heads sit flush with the surface."
      />
      <SliderField field="stakeLengthMm" label="Stake length" />
      <SliderField field="magnetDiameterMm" label="Magnet diameter" />
      <SliderField field="magnetHeightMm" label="Magnet height" />
      <SliderField field="fitOffsetMm" label="Fit" hint="Above 0 grips tighter. Below 0 is looser." />
    </Section>
  );
}

const HoleSizeField = observer(function HoleSizeField() {
  const mounting = useParam('mounting');
  return <SliderField field="holeDiameterMm" label={mounting === 'tieSlots' ? 'Tie width' : 'Hole size'} />;
});
