import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. */
export function ListGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      {title !== undefined && (
        <AppText role="heading" variant="label" isSecondary style={styles.title}>
          {title}
        </AppText>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: SPACING.extraSmall,
    paddingTop: SPACING.extraSmall,
    paddingBottom: SPACING.small,
  },
});
