import { Icon } from '@/components/Icon';

export function AnsweredIcon({ isAnswered, size }: { isAnswered: boolean; size: number }) {
  return (
    <Icon
      name={isAnswered ? 'check-circle' : 'circle-outline'}
      color={isAnswered ? 'green' : 'muted'}
      size={size}
    />
  );
}
