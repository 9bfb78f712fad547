import { StyleSheet } from 'react-native';
import { RADIUS } from '../../utils/theme';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';

export function Logo({ logoId }: { logoId: string | null }) {
  return (
    <Picture
      mediaId={logoId}
      size="thumbnail"
      placeholder={<Icon name="briefcase" size={24} color="muted" />}
      style={styles.logo}
    />
  );
}

const styles = StyleSheet.create({ logo: { width: 64, height: 64, borderRadius: RADIUS } });
