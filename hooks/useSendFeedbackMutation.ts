import { useMutation } from '@tanstack/react-query';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { useServices } from '../contexts/ServicesContext';
import { EMPTY_FEEDBACK, type Feedback } from '../stores/profileStore';

/** Clears the stored draft only once the server has the feedback. */
export function useSendFeedbackMutation() {
  const { api } = useServices();
  const { profileStore } = useHouseholdServices();
  return useMutation({
    mutationFn: (body: Feedback) => api.POST('/feedback', { body }),
    onSuccess: () => profileStore.setState({ feedbackDraft: EMPTY_FEEDBACK }),
  });
}
