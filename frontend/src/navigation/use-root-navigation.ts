import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParams } from './routes';

export const useRootNavigation = useNavigation<NativeStackNavigationProp<RootStackParams>>;
