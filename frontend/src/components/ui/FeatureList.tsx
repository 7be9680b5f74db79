import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';

export interface FeatureItem {
  icon: IconName;
  title: string;
  body: string;
}

export function FeatureList({ items }: { items: FeatureItem[] }): ReactElement {
  return (
    <View style={styles.list}>
      {items.map(({ icon, title, body }, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <View accessible style={styles.item}>
            <Icon name={icon} size={24} />
            <View style={styles.text}>
              <AppText variant="row">{title}</AppText>
              <AppText isSecondary>{body}</AppText>
            </View>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.medium },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.medium },
  text: { flex: 1, gap: 2, paddingTop: 2 },
});
