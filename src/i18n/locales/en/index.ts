import auth from './auth.json';
import bank from './bank.json';
import common from './common.json';
import content from './content.json';
import exams from './exams.json';
import gradebook from './gradebook.json';
import imports from './imports.json';
import institute from './institute.json';
import learn from './learn.json';
import lessons from './lessons.json';
import meeting from './meeting.json';
import monitor from './monitor.json';
import navigation from './navigation.json';
import paper from './paper.json';
import player from './player.json';
import question from './question.json';
import results from './results.json';

export const en = {
  auth,
  bank,
  common,
  content,
  exams,
  gradebook,
  imports,
  institute,
  learn,
  lessons,
  meeting,
  monitor,
  navigation,
  paper,
  player,
  question,
  results,
};
