export function createFakeSpeech() {
  const fake = {
    hasVoice: true,
    spoken: [],
    rate: null,
    isSpeaking: false,
    async speak(names, rate) {
      if (!fake.hasVoice) throw new Error("No voice is available.");
      fake.spoken.push(names.join(", "));
      fake.rate = rate;
      fake.isSpeaking = true;
    },
    async stop() {
      fake.isSpeaking = false;
    },
  };
  return fake;
}
