import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colours) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colours.surface,
  },
}));
