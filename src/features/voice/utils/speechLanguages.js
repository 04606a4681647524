export const DEFAULT_SPEECH_LANGUAGE = 'en-IN';

export const SPEECH_LANGUAGE_OPTIONS = [
  { value: 'en-IN', label: 'English (India)' },
  { value: 'en-GB', label: 'English (UK)' },
  { value: 'en-US', label: 'English (US)' },
  { value: 'hi-IN', label: 'Hindi', description: 'हिन्दी' },
  { value: 'mr-IN', label: 'Marathi', description: 'मराठी' },
  { value: 'gu-IN', label: 'Gujarati', description: 'ગુજરાતી' },
  { value: 'bn-IN', label: 'Bengali', description: 'বাংলা' },
  { value: 'kn-IN', label: 'Kannada', description: 'ಕನ್ನಡ' },
  { value: 'ta-IN', label: 'Tamil', description: 'தமிழ்' },
  { value: 'te-IN', label: 'Telugu', description: 'తెలుగు' },
];
