-- The cost of a material line whose own price is a selling price. Phones never receive it.
-- It applies only while the line has this article, unit and price basis.
-- There is no foreign key to material_lines, so that the cost survives deleting the line and undoing that.
CREATE TABLE line_costs (
  company_id uuid NOT NULL REFERENCES companies,
  line_id uuid NOT NULL,
  material_id integer,
  unit text NOT NULL,
  price_basis integer NOT NULL,
  cost_price numeric NOT NULL CHECK (cost_price >= 0),
  PRIMARY KEY (company_id, line_id)
);
