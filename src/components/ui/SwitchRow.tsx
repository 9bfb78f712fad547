import { Platform, Switch } from 'react-native';
import { useColors } from '../../context/theme';
import { TOUCH_TARGET } from '../../utils/theme';
import { Column, Row } from './layout';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  caption: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, caption, isOn, isDisabled, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row style={{ minHeight: TOUCH_TARGET }}>
      <Column fill>
        <Text>{label}</Text>
        <Text size="caption" color="muted">
          {caption}
        </Text>
      </Column>
      <Switch
        accessibilityLabel={label}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ true: colors.brand, false: colors.muted }}
        thumbColor={colors.switchThumb}
        {...Platform.select({ web: { activeThumbColor: colors.switchThumb } })}
      />
    </Row>
  );
}
