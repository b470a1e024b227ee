import { Text } from 'react-native';

/** Shows its title and holds its props, so that a test of the slot is no test of the design. */
export function AdCard(props) {
  if (props.ad.title === 'Throws') throw new Error('A broken card');
  return (
    <Text testID="ad" {...props}>
      {props.ad.title}
    </Text>
  );
}
