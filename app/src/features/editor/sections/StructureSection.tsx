import { getOrientationHint } from '@label-designer/generator/design/orientationHint';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { observer } from 'mobx-react-lite';
import { Notice } from '../../../ui/Notice';
import { SliderField } from '../controls/SliderField';
import { SwitchField } from '../controls/SwitchField';
import { useDocumentValue } from '../EditorContext';
import { Section } from './Section';
import { summarizeStructure } from './summaries';

export function StructureSection() {
  return (
    <Section
      id="structure"
      title="Support & Structure"
      icon={Layers}
      tone="amber"
      summarize={({ params }) => summarizeStructure(params)}
    >
      <SwitchField
        field="chamfer"
        label="Chamfered base"
        description="A bevel keeps the bottom edge crisp."
      />
      <SwitchField field="brim" label="Brim" description="A thin ring holds it on the bed, then peels off." />
      <SliderField
        field="wallMm"
        label="Wall"
        hint="The border’s width, and the least material under engraving or over a pocket."
      />
      <OrientationHint />
    </Section>
  );
}

const OrientationHint = observer(function OrientationHint() {
  const hint = useDocumentValue(({ params }) => getOrientationHint(params));
  return <Notice kind="warning" icon={Lightbulb} title="How to print it" message={hint} />;
});
