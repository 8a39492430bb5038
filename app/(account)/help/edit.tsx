export { HelpEditorScreen as default } from '@/help/HelpEditorScreen';
