import { createContext } from 'react';
import { getZonePalette } from '../../theme/getZonePalette';

export const ZonePaletteContext = createContext(getZonePalette('#000000'));
