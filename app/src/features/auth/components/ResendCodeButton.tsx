import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { useToast } from '../../../ui/Toast';
import { useSubmission } from '../useSubmission';
import { RequestError } from './RequestError';

interface ResendCodeButtonProps {
  /** When another code can be requested, in epoch milliseconds. */
  resendTime: number;
  sendCode: () => Promise<void>;
  onSent: () => void;
}

const TICK_MS = 250;

export function ResendCodeButton({ resendTime, sendCode, onSent }: ResendCodeButtonProps) {
  const remainingSeconds = useRemainingSeconds(resendTime);
  const { isBusy, errors, submit } = useSubmission();
  const showToast = useToast();

  function handleSent() {
    showToast('We sent a new code');
    onSent();
  }

  if (remainingSeconds > 0) {
    return (
      <View style={styles.countdown}>
        <Text color="secondary" align="center" style={styles.digits}>
          Send a new code in {formatCountdown(remainingSeconds)}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Button
        label="Send a new code"
        variant="plain"
        isBusy={isBusy}
        onPress={() => submit({ request: sendCode, onSuccess: handleSent })}
      />
      <RequestError errors={errors} />
    </>
  );
}

/** Reads the clock on each tick, because timers stop while the user is in the mail app. */
function useRemainingSeconds(endTime: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(() => getSecondsUntil(endTime));
  useEffect(() => {
    const updateRemainingSeconds = () => setRemainingSeconds(getSecondsUntil(endTime));
    updateRemainingSeconds();
    const timer = setInterval(updateRemainingSeconds, TICK_MS);
    return () => clearInterval(timer);
  }, [endTime]);
  return remainingSeconds;
}

function getSecondsUntil(time: number): number {
  return Math.max(0, Math.ceil((time - Date.now()) / 1000));
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE + 8, justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
