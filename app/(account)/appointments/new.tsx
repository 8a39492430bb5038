export { AppointmentEditorScreen as default } from '@/appointments/screens/AppointmentEditorScreen';
