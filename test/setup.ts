import '@/theme';
import '@/locale';
