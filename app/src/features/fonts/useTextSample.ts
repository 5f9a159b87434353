import { createTextSample, getSampleText, type TextSample } from '@label-designer/generator/text/textSample';
import { useEffect, useState } from 'react';
import { useStores } from '../../AppContext';

/**
 * Returns the outlines of the start of `text` in a label font: `undefined` until the font has loaded,
 * and `null` if it cannot be read or the text has no ink. A changed text keeps its last sample meanwhile.
 */
export function useTextSample(text: string, fontId: string): TextSample | null | undefined {
  const { fonts } = useStores();
  const sampleText = getSampleText(text);
  const [sample, setSample] = useState<TextSample | null>();

  useEffect(() => {
    let isCurrent = true;
    void fonts
      .runQueued((library) => (isCurrent ? createTextSample(sampleText, fontId, library) : null))
      .catch(() => null)
      .then((result) => {
        if (isCurrent) setSample(result);
      });
    return () => {
      isCurrent = false;
    };
  }, [fonts, sampleText, fontId]);

  return sample;
}
