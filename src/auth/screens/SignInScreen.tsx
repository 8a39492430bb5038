import { useState } from 'react';

import { useSession } from '@/session/sessionStore';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';

export function SignInScreen() {
  const expiredEmail = useSession((session) => session.account?.email);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(address) => {
        setEmail(address);
        setIsCodeSent(true);
      }}
    />
  );
}
