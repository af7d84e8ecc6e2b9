import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useStore } from 'zustand';
import { FormTextField, RequestFormScreen, SegmentedControl } from '../../components';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import { LIMITS } from '../../domain';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSendFeedbackMutation } from '../../hooks/useSendFeedbackMutation';
import type { RootScreenProps } from '../../navigation/types';
import type { Feedback } from '../../stores/profileStore';
import { showToast } from '../../stores/toastStore';

const CATEGORY_OPTIONS = [
  { value: 'idea', label: 'Idea' },
  { value: 'bug', label: 'Bug' },
  { value: 'question', label: 'Question' },
] as const;

const PLACEHOLDERS: Record<Feedback['category'], string> = {
  idea: 'What would make Sorrel better?',
  bug: 'What happened, and what did you expect?',
  question: 'What would you like to know?',
};

/** Counts code points, as the API does. */
function countCharacters(text: string): number {
  return [...text.trim()].length;
}

function validateText(text: string): string | undefined {
  const length = countCharacters(text);
  if (length < LIMITS.feedbackMinLength) return `Write at least ${LIMITS.feedbackMinLength} characters`;
  if (length > LIMITS.feedbackMaxLength)
    return `That's ${length} characters. Keep it to ${LIMITS.feedbackMaxLength}`;
  return undefined;
}

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>) {
  const { profileStore } = useHouseholdServices();
  const draft = useStore(profileStore, (state) => state.feedbackDraft);
  const sendFeedback = useSendFeedbackMutation();
  const form = useRequestForm({
    initialValues: { text: draft.text },
    validators: { text: validateText },
    async sendRequest({ text }) {
      await sendFeedback.mutateAsync(
        { category: draft.category, text: text.trim() },
        { onSuccess: () => navigation.goBack() },
      );
      showToast({ message: 'Sent. Thank you!' });
    },
  });

  function updateDraft(fields: Partial<Feedback>) {
    profileStore.setState({ feedbackDraft: { ...draft, ...fields } });
  }

  return (
    <RequestFormScreen
      form={form}
      icon={MessageCircle}
      title="Feedback"
      message="Send an idea, a bug or a question."
      submitLabel="Send"
    >
      <SegmentedControl
        label="Category"
        options={CATEGORY_OPTIONS}
        value={draft.category}
        onChange={(category) => updateDraft({ category })}
      />
      <FormTextField
        name="text"
        label="Your message"
        placeholder={PLACEHOLDERS[draft.category]}
        hint={`${countCharacters(form.values.text)} of ${LIMITS.feedbackMaxLength} characters`}
        multiline
        onChangeText={(text) => updateDraft({ text })}
      />
    </RequestFormScreen>
  );
}
