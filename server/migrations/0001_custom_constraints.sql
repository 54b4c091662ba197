CREATE FUNCTION reject_review_decision_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'review_decisions is append-only; % is not allowed', TG_OP;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER review_decisions_append_only BEFORE UPDATE OR DELETE ON review_decisions
FOR EACH STATEMENT EXECUTE FUNCTION reject_review_decision_change();
