import { NotoSansJP_500Medium } from '@expo-google-fonts/noto-sans-jp/500Medium';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_FAMILIES = { medium: 'NotoSansJP_500Medium', bold: 'NotoSansJP_700Bold' };

export const FONT_ASSETS = { NotoSansJP_500Medium, NotoSansJP_700Bold, ...Ionicons.font };
