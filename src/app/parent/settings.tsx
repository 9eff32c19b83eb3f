export { SettingsScreen as default } from '../../features/parent/settings/settings-screen';
