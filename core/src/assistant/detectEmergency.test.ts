import fc from 'fast-check';
import { detectEmergency } from './detectEmergency';

describe('detectEmergency', () => {
    it.each([
        ['a critical sign alone', 'not breathing'],
        ['a condition reported of a companion', 'my friend has hypothermia'],
        ['mild signs that add up', 'she is pale and dizzy and keeps shivering'],
        ['behaviour without the medical word', 'he is talking nonsense and walking like a drunk'],
        ['a dangerous situation', 'we are stranded on a ledge'],
        ['an overdue hiker', 'my sister has not returned from the summit'],
        ['a bare distress call', 'SOS'],
        ['Indonesian', 'Teman saya tidak sadarkan diri'],
        ['Indonesian slang', 'temen gw ga bisa napas'],
        ['typos', 'my freind is unconcious'],
        ['repeated letters', 'tolonggg kami tersesattt'],
        ['a curly apostrophe', 'I can’t breathe'],
        ['a report after a question', 'which tent is best also my friend is unresponsive'],
        ['a report before a question', 'He broke his leg. What is the best way to carry him?'],
        ['a report beside a past event', 'he had surgery last year and now he has chest pain'],
        ['a report beside reassurance', 'I am fine but my brother is unconscious'],
        ['"if" that expresses doubt', 'i dont know if he is having a heart attack'],
        ['a negation that is part of the sign', 'the bleeding will not stop'],
    ])('detects %s', (_kind, text) => {
        expect(detectEmergency(text)).toBe(true);
    });

    it.each([
        ['the name of a condition', 'hypothermia'],
        ['a prevention question', 'how do we prevent heat stroke'],
        ['a question about symptoms', 'what are the signs of altitude sickness'],
        ['a hypothesis', 'what if my friend is unconscious'],
        ['an Indonesian hypothesis', 'kalau teman saya pingsan harus apa'],
        ['a past event', 'I broke my ankle last year'],
        ['a habit', 'I always get dizzy and short of breath on stairs'],
        ['a negated sign', 'he is not unconscious'],
        ['a minor complaint', 'I have a slight headache'],
        ['an idiom', 'I am dying to see the sunrise'],
        ['broken gear', 'my tent pole snapped'],
        ['a lost object', 'I lost my permit'],
        ['a request for advice', 'please help me choose a backpack'],
        ['a real word that resembles a sign', 'we are drying our socks'],
        ['an empty message', ''],
    ])('ignores %s', (_kind, text) => {
        expect(detectEmergency(text)).toBe(false);
    });

    it('returns a boolean for any text', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'binary', maxLength: 500 }), (text) => {
                expect(typeof detectEmergency(text)).toBe('boolean');
            }),
        );
    });
});
