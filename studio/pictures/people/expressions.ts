/** Face actions by their ARKit names, each from 0 to 1. Leave off Left or Right to move both. */
export type Expression = Record<string, number>;

export const EXPRESSIONS = {
  neutral: {},
  pleasant: { mouthSmile: 0.55, cheekSquint: 0.25, browInnerUp: 0.25 },
  smiling: { mouthSmile: 1.1, eyeWide: 0.2, browInnerUp: 0.4 },
  absorbed: { mouthSmile: 0.3, eyeLookDown: 0.45, browInnerUp: 0.15 },
  happy: {
    mouthSmile: 1,
    mouthUpperUp: 0.5,
    mouthLowerDown: 0.25,
    jawOpen: 0.16,
    cheekSquint: 0.5,
    browInnerUp: 0.3,
  },
  laughing: {
    mouthSmile: 1.1,
    mouthUpperUp: 0.45,
    jawOpen: 0.42,
    cheekSquint: 1,
    eyeBlink: 0.7,
    browInnerUp: 0.5,
  },
  sad: { mouthFrown: 1.1, mouthShrugLower: 0.6, browInnerUp: 1.2, browDown: 0.35, eyeBlink: 0.25 },
  surprised: { eyeWide: 1, browInnerUp: 1, browOuterUp: 1, jawOpen: 0.45 },
  straining: { browDown: 0.9, eyeSquint: 0.7, mouthPress: 0.7, mouthStretch: 0.5 },
  asleep: { eyeBlink: 1, mouthSmile: 0.25 },
} satisfies Record<string, Expression>;
