import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme-context';
import { RADIUS } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useHaptics } from './use-haptics';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** A second line: an explanation or the current value. */
  description?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

/** A row of a menu or of Settings. */
export function ListRow({
  label,
  onPress,
  icon,
  description,
  trailing,
  hasChevron,
  isDestructive,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={description ? `${label}, ${description}` : label}
      onPress={() => onPress()}
      style={styles.row}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} size={22} />}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
        {description && (
          <AppText variant="supporting" color="textSecondary" fontSize={13}>
            {description}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" size={22} />}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'icon' | 'description' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so the target is large and a screen reader stops on it once. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

interface RadioRowProps extends Pick<ListRowProps, 'label' | 'description' | 'onPress'> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isSelected ? 'accent' : 'outlineStrong'}
        />
      }
    />
  );
}

export function CheckboxRow({
  isSelected,
  ...rowProps
}: RadioRowProps & Pick<ListRowProps, 'disabled' | 'icon'>) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-box' : 'check-box-outline-blank'}
          color={isSelected ? 'accent' : 'outlineStrong'}
        />
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 8 },
  text: { flex: 1 },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceVariant,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: { width: 16, height: 16, borderRadius: RADIUS.pill, backgroundColor: colors.outlineStrong },
  checkedThumb: { width: 24, height: 24, backgroundColor: colors.onAccent },
}));
