import { StyleSheet } from 'react-native';

import Card from '../common/Card';

const TimerCard = ({ tone, sizes, style, ...cardProps }) => (
  <Card
    background={tone.background}
    border={tone.border}
    style={[
      styles.card,
      {
        paddingVertical: sizes.cardPadding,
        paddingHorizontal: sizes.cardSidePadding,
      },
      style,
    ]}
    {...cardProps}
  />
);

const styles = StyleSheet.create({
  card: { gap: 2 },
});

export default TimerCard;
