import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Speaker from 'lucide-react-native/icons/speaker';
import type { VoicePlatform } from '../../../hooks/useVoiceLinks';
import type { Tone } from '../../../theme';

interface Assistant {
  name: string;
  summary: string;
  icon: LucideIcon;
  tone: Tone;
  phrases: string[];
}

export const ASSISTANTS: Record<VoicePlatform, Assistant> = {
  alexa: {
    name: 'Alexa',
    summary: 'Your list, and recipes read aloud',
    icon: Speaker,
    tone: 'info',
    phrases: [
      'Alexa, ask Sorrel Kitchen to add eggs',
      'Alexa, ask Sorrel Kitchen to remove milk',
      'Alexa, ask Sorrel Kitchen to read my list',
      "Alexa, ask Sorrel Kitchen what's for dinner",
      'Alexa, ask Sorrel Kitchen to start cooking',
      'Next, previous, repeat or ingredients',
    ],
  },
  google: {
    name: 'Google Gemini',
    summary: 'Add and remove list items',
    icon: Sparkles,
    tone: 'warning',
    phrases: [
      'Add six lemons to my Sorrel list',
      'Take the milk off my Sorrel list',
      "What's on my Sorrel list?",
    ],
  },
  siri: {
    name: 'Siri',
    summary: 'Add and remove list items',
    icon: AudioLines,
    tone: 'primary',
    phrases: ['Siri, add to Sorrel', 'Siri, remove from Sorrel'],
  },
};
