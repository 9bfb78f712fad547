import { createThemedStyles } from '../../context/theme';
import { RADIUS } from '../../utils/theme';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';

export function Logo({ logoId }: { logoId: string | null }) {
  const styles = useStyles();
  return (
    <Picture
      mediaId={logoId}
      size="thumbnail"
      placeholder={<Icon name="briefcase" size={24} color="muted" />}
      style={[styles.frame, logoId !== null && styles.background]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { width: 64, height: 64, borderRadius: RADIUS },
  background: { backgroundColor: colors.logoBackground },
}));
