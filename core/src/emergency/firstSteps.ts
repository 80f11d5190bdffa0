export interface FirstSteps {
    title: string;
    signs: string;
    steps: string[];
    /** The article that covers this emergency in full. */
    topicId: string;
}

export const FIRST_STEPS = {
    lost: {
        title: 'Lost',
        signs: 'Off the trail, or unsure of the way',
        steps: [
            'Stop, think, look around and make a plan.',
            'Go back only if a point you know is close by.',
            'Otherwise stay together, sheltered and easy to see.',
        ],
        topicId: 'getting-lost',
    },
    hypothermia: {
        title: 'Hypothermia',
        signs: 'Hard shivering, clumsy or confused',
        steps: [
            'Get into shelter, swap wet clothes for dry ones and call rescue.',
            'Insulate them from the ground. Wrap them in a sleeping bag and a waterproof layer.',
            'Give warm, sweet drinks only if they are alert and can swallow.',
            'If confused or drowsy: keep them lying flat, move them gently, give nothing by mouth.',
            'If unresponsive: check pulse and breathing for a full minute. Start CPR only if both are absent.',
        ],
        topicId: 'hypothermia',
    },
    altitudeSickness: {
        title: 'Altitude sickness',
        signs: 'Headache with nausea or dizziness',
        steps: [
            'Staggering, confused, drowsy or breathless at rest: go down now and call rescue.',
            'With milder signs, climb no higher.',
            'If it gets worse, go down at least 500 m.',
        ],
        topicId: 'altitude-sickness',
    },
    injury: {
        title: 'Injury or bleeding',
        signs: 'A fall, a deep cut or a snakebite',
        steps: [
            'Bleeding: press hard on the wound and keep pressing.',
            'Life-threatening bleeding from a limb: tighten a tourniquet 5–8 cm above the wound, off the joint, until it stops. Note the time and never loosen it.',
            'After a hard fall: keep them still and hold the head steady. Move them only to escape danger or keep them breathing.',
            'Cannot put weight on a leg: treat it as broken and get help.',
            'Snakebite: keep still, take off rings, splint the limb and carry them to hospital. Never cut, suck or tie it off.',
        ],
        topicId: 'first-aid',
    },
    notBreathing: {
        title: 'Not breathing',
        signs: 'Unresponsive, no normal breathing',
        steps: [
            'Call rescue, then start CPR.',
            'Press the chest 100–120 times a minute, 5–6 cm deep for an adult.',
            'Give 2 breaths after every 30 presses.',
            'If they are very cold, first check pulse and breathing for a full minute. Start only if both are absent.',
        ],
        topicId: 'first-aid',
    },
    heatStroke: {
        title: 'Heat stroke',
        signs: 'Very hot and acting strangely',
        steps: [
            'Cool them at once: put them in water with the head held clear, or soak and fan them.',
            'Call rescue, even if they are still sweating.',
        ],
        topicId: 'heat-illness',
    },
    lightning: {
        title: 'Lightning',
        signs: 'You can hear thunder',
        steps: [
            'Keep moving away from ridges, lone trees, water and overhangs. A tent is no protection.',
            'Spread out 6–15 m apart. Wait 30 minutes after the last thunder.',
            'A person who was struck is safe to touch. Start CPR if they need it.',
        ],
        topicId: 'weather-and-lightning',
    },
    eruption: {
        title: 'Eruption',
        signs: 'Falling rock, ash or gas',
        steps: [
            'Shelter behind rock with your pack over your head, then go down.',
            'Keep out of valleys and hollows, where mudflows run and gas collects.',
            'Wear a fitted mask and goggles against ash. A dust mask does not stop gas.',
        ],
        topicId: 'volcano-safety',
    },
} satisfies Record<string, FirstSteps>;

export type EmergencyKind = keyof typeof FIRST_STEPS;
