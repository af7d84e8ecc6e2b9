import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '../contexts/AdaptersContext';
import { useServices } from '../contexts/ServicesContext';
import { readData, type ApiClient } from '../services/api/client';
import type { RequestBody, ResponseBody } from '../services/api/types';

type Session = ResponseBody<'/auth/login', 'post'>;

function useSessionMutation<Body>(sendRequest: (api: ApiClient, body: Body) => Promise<{ data?: Session }>) {
  const { api, sessionStore } = useServices();
  return useMutation({
    mutationFn: async (body: Body) => sessionStore.getState().signIn(await readData(sendRequest(api, body))),
    // The variables hold a password or a code.
    gcTime: 0,
  });
}

export function useSignUpMutation() {
  return useSessionMutation((api, body: RequestBody<'/auth/signup', 'post'>) =>
    api.POST('/auth/signup', { body }),
  );
}

export function useSignInMutation() {
  return useSessionMutation((api, body: RequestBody<'/auth/login', 'post'>) =>
    api.POST('/auth/login', { body }),
  );
}

export function useVerifyPhoneMutation() {
  return useSessionMutation((api, body: RequestBody<'/auth/phone/verify', 'post'>) =>
    api.POST('/auth/phone/verify', { body }),
  );
}

export function useResetPasswordMutation() {
  return useSessionMutation((api, body: RequestBody<'/auth/password-reset/confirm', 'post'>) =>
    api.POST('/auth/password-reset/confirm', { body }),
  );
}

/** A number without a country code is read in the device's region. */
export function useRequestPhoneCodeMutation() {
  const { system } = useAdapters();
  const { api } = useServices();
  return useMutation({
    mutationFn: (phone: string) =>
      readData(api.POST('/auth/phone/request', { body: { phone, region: system.getRegion() } })),
  });
}

export function useRequestResetCodeMutation() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (email: string) => readData(api.POST('/auth/password-reset/request', { body: { email } })),
  });
}
