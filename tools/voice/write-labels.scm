;; Festival front end: converts a sentence to the full-context labels that hts_engine synthesizes.
(voice_cmu_us_slt_arctic_hts)

;; The default phrasing ignores some commas and adds pauses of its own.
(Parameter.set 'Phrase_Method 'cart_tree)
(set! phrase_cart_tree simple_phrase_cart_tree)

;; The text is already normalized, so Festival's rules for abbreviations and dates must not run.
;; Lexicon look-up ignores case, so the letter A needs an entry apart from the article.
(define (token_to_words token name)
  (cond ((string-equal name "A") (list "lettera"))
        ((string-equal name "A's") (list "lettera" "'s"))
        ((string-matches name ".+'s") (list (string-before name "'s") "'s"))
        (t (list name))))

;; Writes label_path, and prints one line with the 1-based word index of each phone (0 for a pause).
(define (write_labels text label_path)
  (let ((utterance (eval (list 'Utterance 'Text text)))
        (word_index 0))
    (mapcar (lambda (run_module) (run_module utterance))
            (list Initialize Text Token_POS Token POS Phrasify Word Pauses Intonation PostLex Duration))
    (mapcar (lambda (token)
              (set! word_index (+ word_index 1))
              (item.set_feat token "word_index" word_index))
            (list_root_items (utt.relation.first utterance 'Token)))
    (hts_dump_feats utterance hts_feats_list label_path)
    (mapcar (lambda (segment)
              (format t "%s " (item.feat segment "R:SylStructure.parent.parent.R:Token.parent.word_index")))
            (utt.relation.items utterance 'Segment))
    (format t "\n")))

(define (list_root_items first_item)
  (if first_item (cons first_item (list_root_items (item.next first_item))) nil))
