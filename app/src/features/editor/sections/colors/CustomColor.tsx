import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { TextField } from '../../../../ui/TextField';
import { RADIUS, SPACING } from '../../../../ui/theme';
import { ColorDot } from './ColorDot';
import { parseHexColor } from './parseHexColor';

const HEX_COLOR_LENGTH = '#RRGGBB'.length;

interface CustomColorProps {
  color: string;
  /** Called throughout a drag, or for each complete hex code. */
  onChange: (color: string) => void;
  onChangeEnd: () => void;
}

export function CustomColor({ color, onChange, onChangeEnd }: CustomColorProps) {
  // The picker animates to each new `value`, so it must not be fed its own output during a drag.
  const [dragStartColor, setDragStartColor] = useState<string | null>(null);
  return (
    <>
      <ColorPicker
        value={dragStartColor ?? color}
        sliderThickness={28}
        thumbSize={28}
        thumbShape="ring"
        boundedThumb
        onChangeJS={({ hex }) => {
          setDragStartColor((startColor) => startColor ?? color);
          onChange(hex.slice(0, HEX_COLOR_LENGTH).toUpperCase());
        }}
        onCompleteJS={() => {
          setDragStartColor(null);
          onChangeEnd();
        }}
        style={styles.picker}
      >
        <Panel1 style={styles.panel} />
        <HueSlider style={styles.hueSlider} />
      </ColorPicker>
      <HexField color={color} onChange={onChange} onChangeEnd={onChangeEnd} />
    </>
  );
}

function HexField({ color, onChange, onChangeEnd }: CustomColorProps) {
  // `typing` stands in for the colour that it was typed over, until that changes in another way.
  const [typing, setTyping] = useState<{ text: string; color: string; isFinished: boolean } | null>(null);
  const currentTyping = typing?.color === color ? typing : null;

  function handleChangeText(text: string) {
    const typedColor = parseHexColor(text);
    setTyping({ text, color: typedColor ?? color, isFinished: false });
    if (typedColor) onChange(typedColor);
  }

  function finishTyping() {
    const isInvalid = currentTyping !== null && parseHexColor(currentTyping.text) === null;
    setTyping(isInvalid ? { ...currentTyping, isFinished: true } : null);
    onChangeEnd();
  }

  return (
    <TextField
      label="Hex code"
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      value={currentTyping?.text ?? color}
      error={currentTyping?.isFinished ? 'Use six digits or letters A to F, like #1E3A8A' : undefined}
      onChangeText={handleChangeText}
      onBlur={finishTyping}
      trailing={
        <View style={styles.dot}>
          <ColorDot color={color} size={28} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  panel: { height: 140, borderRadius: RADIUS.sm },
  hueSlider: { borderRadius: RADIUS.lg },
  dot: { marginRight: SPACING.sm },
});
