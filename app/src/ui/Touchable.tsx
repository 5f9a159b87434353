import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button, unless `role` says otherwise, that dims while pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
