import { Children, Fragment, type FC, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  CARD_PADDING,
  CARD_RADIUS,
  CARD_SHADOW,
  usePalette,
} from '../context/theme';
import Divider from './Divider';

interface CardProps extends PropsWithChildren {
  /** The children are rows with their own padding, and get dividers between them. */
  hasRows?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Card: FC<CardProps> = ({ hasRows, style, children }) => (
  <View
    style={[
      styles.card,
      !hasRows && styles.padded,
      { backgroundColor: usePalette().card },
      style,
    ]}
  >
    {hasRows
      ? Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))
      : children}
  </View>
);

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, boxShadow: CARD_SHADOW },
  padded: { padding: CARD_PADDING },
});

export default Card;
