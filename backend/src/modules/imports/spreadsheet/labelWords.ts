// Regular expression alternatives for words in lower case and without accents.

export const OPTION_WORDS =
  'options?|opt|choices?|alternatives?|alternativas?|opcion|opcao|opzione|choix|proposition|pilihan|选项|вариант|विकल्प';

export const ANSWER_WORDS =
  'answers?|ans|response|reponses?|respuestas?|resposta|risposta|antwort|jawaban|答案|ответ|उत्तर';

export const CONJUNCTION_WORDS = 'and|und|et|dan|и|和|और';
