CREATE FUNCTION reject_review_decision_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'review_decisions is append-only; % is not allowed', TG_OP;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER review_decisions_append_only BEFORE UPDATE OR DELETE ON review_decisions
FOR EACH STATEMENT EXECUTE FUNCTION reject_review_decision_change();
--> statement-breakpoint
CREATE FUNCTION update_clinic_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE clinics
    SET rating = coalesce(NEW.rating_sum::double precision / nullif(NEW.rating_count, 0), 0)
    WHERE id = coalesce(NEW.clinic_id, OLD.clinic_id);
    RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER clinic_feedback_totals_update_rating AFTER INSERT OR UPDATE OR DELETE ON clinic_feedback_totals
FOR EACH ROW EXECUTE FUNCTION update_clinic_rating();
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE orders ADD CONSTRAINT orders_confirmed_bookings_disjoint EXCLUDE USING gist (
    doctor_id WITH =,
    tsrange(booking_at AT TIME ZONE 'UTC', (booking_at AT TIME ZONE 'UTC') + duration_minutes * interval '1 minute') WITH &&
) WHERE (booking_status = 'confirmed' AND booking_at IS NOT NULL AND state IN ('booked', 'refund_requested') AND redeemed_at IS NULL);
--> statement-breakpoint
CREATE FUNCTION set_membership_city() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT city_code INTO NEW.city_code FROM clinics WHERE id = NEW.clinic_id;
    RETURN NEW;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER clinic_doctors_set_city BEFORE INSERT ON clinic_doctors
FOR EACH ROW EXECUTE FUNCTION set_membership_city();
