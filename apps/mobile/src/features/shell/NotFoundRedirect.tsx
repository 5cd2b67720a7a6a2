import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export function NotFoundRedirect(): ReactNode {
  return <Redirect href="/" />;
}
