import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/support/renderComponent';
import { NumberSlider } from './NumberSlider';

function renderSlider(value = 80) {
  const callbacks = { onChange: jest.fn(), onChangeEnd: jest.fn() };
  renderComponent(
    <NumberSlider label="Width" unit="mm" value={value} min={10} max={200} step={0.5} {...callbacks} />,
  );
  return {
    ...callbacks,
    input: screen.getByLabelText('Width in mm'),
    slider: screen.getByRole('adjustable'),
  };
}

test('a number typed with a decimal comma applies at once', () => {
  const { input, onChange } = renderSlider();
  fireEvent.changeText(input, '42,5');
  expect(onChange).toHaveBeenCalledWith(42.5);
});

test('a half-typed number below the range does not apply', () => {
  const { input, onChange } = renderSlider();
  fireEvent.changeText(input, '4');
  expect(onChange).not.toHaveBeenCalled();
});

test('a number outside the range applies when typing ends, so that the caller can show its error', () => {
  const { input, onChange } = renderSlider();
  fireEvent.changeText(input, '400');
  fireEvent(input, 'blur');
  expect(onChange).toHaveBeenCalledWith(400);
});

test('text that is not a number gives way to the value when typing ends', () => {
  const { input } = renderSlider();
  fireEvent.changeText(input, '-');
  fireEvent(input, 'blur');
  expect(input).toHaveDisplayValue('80');
});

test('a screen reader hears the value with its unit', () => {
  expect(renderSlider().slider).toHaveAccessibilityValue({ text: '80 mm' });
});

test("a screen reader's increment is one complete change of one step", () => {
  const { slider, onChange, onChangeEnd } = renderSlider();
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(onChange).toHaveBeenCalledWith(80.5);
  expect(onChangeEnd).toHaveBeenCalledTimes(1);
});

test('an increment stops at the maximum', () => {
  const { slider, onChange } = renderSlider(200);
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(onChange).toHaveBeenCalledWith(200);
});
