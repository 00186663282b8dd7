import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/metrics';

type ColourDotProps = { colour: string; size?: number; children?: ReactNode };

/** Its outline keeps a colour visible that matches the surface behind it. */
export function ColourDot({ colour, size = 12, children }: ColourDotProps): ReactElement {
  return (
    <View style={[useStyles().dot, { width: size, height: size, backgroundColor: colour }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colours.outline,
    borderRadius: RADIUS.pill,
  },
}));
