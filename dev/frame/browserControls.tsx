import { useRef, type CSSProperties, type ReactNode } from 'react';
import { Button } from '../../src/components/common/Button';
import { Sheet } from '../../src/components/common/Sheet';
import { colors, fonts, radius, space, type } from '../../src/constants/theme';
import type { Controls, PickerProps } from '../../src/hooks/useApp';
import { dayFromIso, isoOfDay, isoOfMinute, minuteFromIso } from '../../src/utils/localTime';
import { useRemembered } from '../simulator/useSimulator';

const MODES = {
  date: { write: isoOfDay, read: dayFromIso },
  time: { write: isoOfMinute, read: minuteFromIso },
};

/** Without a limit, a browser takes years of six digits. */
const LAST_DAY = dayFromIso('9999-12-31');

function Picker({ label, mode, value, latest = LAST_DAY, onDone }: PickerProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const { write, read } = MODES[mode];

  function finish(): void {
    if (input.current?.reportValidity()) onDone(read(input.current.value));
  }

  return (
    <Sheet title={label} onDismiss={() => onDone(null)}>
      <input
        ref={input}
        type={mode}
        aria-label={label}
        required
        defaultValue={write(value)}
        max={mode === 'date' ? isoOfDay(latest) : undefined}
        onKeyDown={({ key }) => key === 'Enter' && finish()}
        style={inputStyle}
      />
      <Button label="Done" onPress={finish} />
    </Sheet>
  );
}

export const browserControls: Controls = {
  Picker,
  useTextScale: () => useRemembered('textScale')[0],
  onBackButton(handler) {
    const onKey = ({ key }: KeyboardEvent): unknown => key === 'Escape' && handler();
    // Captured, because text fields keep their key presses to themselves.
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  },
};

export const inputStyle: CSSProperties = {
  marginBlock: space.sm,
  padding: space.lg,
  border: `1px solid ${colors.line}`,
  borderRadius: radius.md,
  background: colors.sunken,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.medium,
  fontSize: type.title.fontSize,
};
