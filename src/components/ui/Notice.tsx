import type { PropsWithChildren } from 'react';
import { createThemedStyles } from '../../context/theme';
import { useAnnouncement } from '../../hooks/useAccessibility';
import { CARD_PADDING, RADIUS } from '../../utils/theme';
import { getErrorMessage } from '../../utils/errors';
import { Icon, type IconName } from './Icon';
import { Column, LIVE_REGION_PROPS, Row } from './layout';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  message: string;
  icon?: IconName;
  isWarning?: boolean;
}

/** `children` are the notice's buttons. */
export function Notice({ message, icon, isWarning, children }: NoticeProps) {
  const styles = useStyles();
  useAnnouncement(isWarning ? message : undefined);
  return (
    <Row
      role={isWarning ? 'alert' : 'status'}
      {...LIVE_REGION_PROPS}
      gap={10}
      style={[styles.notice, isWarning && styles.warning]}
    >
      <Icon
        name={icon ?? (isWarning ? 'alert-triangle' : 'info')}
        size={18}
        color={isWarning ? 'brand' : 'muted'}
      />
      <Column fill>
        <Text size="caption">{message}</Text>
        {children ? (
          <Row gap={24} rowGap={0} wrap style={styles.buttons}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice isWarning message={getErrorMessage(error)} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    alignItems: 'flex-start',
    padding: CARD_PADDING,
    borderRadius: RADIUS,
    backgroundColor: colors.well,
  },
  warning: { backgroundColor: colors.brandTint },
  buttons: { marginBottom: -CARD_PADDING },
}));
