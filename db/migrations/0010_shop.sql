-- The reward shop's items, and who redeemed which.

CREATE TABLE shop_items (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  cost_points integer NOT NULL CHECK (cost_points > 0),
  stock integer NOT NULL CHECK (stock >= 0),
  active boolean NOT NULL,
  image_id uuid REFERENCES images ON DELETE SET NULL
);
CREATE INDEX ON shop_items (cost_points, id) WHERE active;
CREATE INDEX ON shop_items (image_id);

CREATE TABLE redemptions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id bigint NOT NULL REFERENCES shop_items,
  -- The name and the cost as they were when redeemed.
  item_name text NOT NULL,
  cost integer NOT NULL CHECK (cost > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'cancelled')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON redemptions (user_id, id);
CREATE INDEX ON redemptions (status, id);

-- A pending redemption that is cancelled, or deleted with its account, goes back on the shelf.
CREATE FUNCTION return_stock() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE shop_items SET stock = stock + 1
  WHERE id = OLD.item_id AND (TG_OP = 'DELETE' OR NEW.status = 'cancelled');
  RETURN NULL;
END $$;
CREATE TRIGGER return_stock AFTER DELETE OR UPDATE OF status ON redemptions
  FOR EACH ROW WHEN (OLD.status = 'pending') EXECUTE FUNCTION return_stock();
