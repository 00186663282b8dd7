import type Plus from 'lucide-react-native/icons/plus';

export type IconComponent = typeof Plus;
