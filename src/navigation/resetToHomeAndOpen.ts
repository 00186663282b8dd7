import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RouteParams } from './routes';

type Destination =
  | { name: 'Run' }
  | { name: 'Results'; params: RouteParams['Results'] }
  | { name: 'TalkEditor'; params: RouteParams['TalkEditor'] };

/** Opens `destination` so that Back leads to Home, which stays mounted. */
export function resetToHomeAndOpen(
  navigation: Pick<NativeStackNavigationProp<RouteParams>, 'getState' | 'reset'>,
  destination: Destination,
): void {
  const homeKey = navigation.getState().routes[0]?.key;
  navigation.reset({ index: 1, routes: [{ name: 'Home', key: homeKey }, destination] });
}
