export { openSettings, openURL as openUrl } from 'expo-linking';
