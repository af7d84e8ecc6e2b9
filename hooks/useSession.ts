import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import type { SessionState } from '../stores/sessionStore';

export function useSession<Value>(selector: (session: SessionState) => Value): Value {
  return useStore(useServices().sessionStore, selector);
}
