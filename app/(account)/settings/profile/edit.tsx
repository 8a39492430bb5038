export { ProfileEditorScreen as default } from '@/settings/screens/ProfileEditorScreen';
