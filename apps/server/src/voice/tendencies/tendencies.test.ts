import { TAGS } from '@poker-journal/journal/tags/catalogue';
import { expect, it } from 'vitest';
import { normalizeTranscript } from '../text/normalize.ts';
import { extractTendencies } from './tendencies.ts';

function readLabels(transcript: string) {
  return extractTendencies(normalizeTranscript(transcript)).map(({ value }) => value.label);
}

it('recognizes every label and synonym of the catalogue', () => {
  const unrecognizedPhrases = TAGS.flatMap(({ label, synonyms }) =>
    [label, ...synonyms].filter((phrase) => readLabels(phrase).join() !== label),
  );
  expect(unrecognizedPhrases).toEqual([]);
});

it.each([
  ['Got a bit tilted near the end', ['Tilted']],
  ['I chased every draw and bluffed too much', ['Chasing draws', 'Bluffing too much']],
  ['on tilt, really steaming', ['Tilted']],
  ['I lost focus', ['Distracted']],
  ["didn't tilt but I was tired", ['Tired']],
  ['not tilted just tired', ['Tired']],
  ['no rebuys felt focused', ['Focused']],
])('in "%s" finds %j', (transcript, expectedLabels) => {
  expect(readLabels(transcript)).toEqual(expectedLabels);
});

it.each([
  "didn't tilt",
  "I wasn't tilted or tired",
  "I wasn't tilted, tired, or bored",
  'I kept my tilt under control',
  'my focus was terrible',
  'never felt scared',
  'no tilt',
  'a tilt-free night',
  "I don't think I was ever on tilt",
])('ignores the negated mention in "%s"', (transcript) => {
  expect(readLabels(transcript)).toEqual([]);
});

it.each([
  'the guy on my left was tilted',
  'a drunk guy sat down',
  'the table was really passive',
  'I put him on tilt',
  'Dave was drunk and tilted',
  'they were all calling stations',
  'I got bluffed by a drunk',
])('ignores the mention of someone else in "%s"', (transcript) => {
  expect(readLabels(transcript)).toEqual([]);
});

it.each([
  'I need to be more patient',
  'last week I was tired',
  'I almost tilted',
  'I used to tilt',
  'I stopped chasing draws',
  "I tried to stay patient but couldn't",
])('ignores "%s", which did not happen in this session', (transcript) => {
  expect(readLabels(transcript)).toEqual([]);
});

it('ignores a label that is part of an idiom', () => {
  expect(readLabels("I'm tired of losing")).toEqual([]);
});
