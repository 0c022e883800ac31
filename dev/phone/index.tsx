import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/App';
import { phoneServices } from '@/services/device/phoneServices';
import { outsideParties } from '../standIns/outsideParties';

const standIns = outsideParties(
  String(process.env.EXPO_PUBLIC_API_URL),
  Platform.OS === 'ios' ? 'Apple' : 'Google',
);
const services = { ...phoneServices, ...standIns.services };

registerRootComponent(() => (
  <>
    <App services={services} />
    <standIns.Sheets />
  </>
));
