/** SQL for enough of the post `p` to know it by, or null while it is hidden. */
export const EXCERPT = 'CASE WHEN NOT p.hidden THEN left(p.text, 60) END';
