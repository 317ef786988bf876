import { useTheme } from 'react-native-paper';

import type { PaperTheme } from '@/constants/themes';

export const usePalette = () => useTheme<PaperTheme>().palette;
