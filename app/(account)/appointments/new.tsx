import { useLocalSearchParams } from 'expo-router';

import { AppointmentEditorScreen } from '@/appointments/screens/AppointmentEditorScreen';

export default function NewAppointmentRoute() {
  const { previousId } = useLocalSearchParams<{ previousId?: string }>();
  return <AppointmentEditorScreen previousId={previousId} />;
}
