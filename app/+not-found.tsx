import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSettings } from '../src/hooks/useLogbook';

export default function NotFound(): ReactNode {
  return <Redirect href={useSettings().onboarded ? '/' : '/welcome'} />;
}
