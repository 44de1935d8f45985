import { Image, StyleSheet } from 'react-native';

import { CORNER_RADIUS } from '@/lib/theme/metrics';

export function Logo() {
  return <Image aria-hidden source={require('@/assets/icon.png')} style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { alignSelf: 'center', width: 72, height: 72, borderRadius: CORNER_RADIUS },
});
